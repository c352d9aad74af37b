import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  use,
} from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { NoticeBar } from './NoticeBar';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps extends PropsWithChildren {
  /** Without one there is no top bar, and the screen draws its own way back. */
  title?: string;
  actions?: ReactNode;
  /** The content is an older copy, because a fresh one could not be had. */
  isStale?: boolean;
}

/** The frame of every screen: safe areas, top bar, keyboard, banner and notices. */
export function Screen({
  title,
  actions,
  isStale = false,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = use(BottomTabBarHeightContext) !== undefined;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView
        edges={isTab ? ['top'] : ['top', 'bottom']}
        style={styles.fill}
      >
        {title !== undefined && (
          <Appbar.Header mode="small" statusBarHeight={0}>
            {!isTab && (
              <Appbar.BackAction
                accessibilityLabel={t('common.back')}
                onPress={navigation.goBack}
              />
            )}
            <Appbar.Content title={title} />
            {actions}
            {isTab && (
              <Appbar.Action
                icon="cog-outline"
                accessibilityLabel={t('settings.title')}
                onPress={() => navigation.navigate('Settings')}
              />
            )}
          </Appbar.Header>
        )}
        <OfflineBanner isStale={isStale} />
        <View style={styles.fill}>
          {children}
          <NoticeBar />
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
