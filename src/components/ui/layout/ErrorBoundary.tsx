import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Colors, useStyles } from '../../../theme';
import { Message } from '../primitives/Message';

function CrashMessage({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.screen}>
      <Message
        icon="movie-open-off-outline"
        title={t('crash.title')}
        text={t('crash.text')}
        action={{ label: t('crash.restart'), onPress: onRestart }}
      />
    </View>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashMessage onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

const stylesFor = (colors: Colors) =>
  StyleSheet.create({
    screen: {
      flex: 1,
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
  });
