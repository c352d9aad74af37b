import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../ui/primitives/Button';
import { Caption } from '../ui/primitives/Caption';
import { Sheet, type SheetControl } from '../ui/primitives/Sheet';

interface LinkOfferProps {
  /** Why we are asking, if not for the usual reason. */
  text?: string;
  onLink: () => void;
}

export function LinkOffer({ text, onLink }: LinkOfferProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <Caption>{text ?? t('account.benefits')}</Caption>
      <Button
        mode="contained"
        icon="link-variant"
        disabled={!isOnline}
        onPress={onLink}
      >
        {t('account.link')}
      </Button>
      {!isOnline && <Caption>{t('common.needsConnection')}</Caption>}
    </>
  );
}

export function LinkPrompt({
  text,
  onLink,
  ...sheet
}: LinkOfferProps & SheetControl): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('account.prompt')} {...sheet}>
      <LinkOffer text={text} onLink={onLink} />
    </Sheet>
  );
}
