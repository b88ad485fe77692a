import type { ReactNode } from 'react';
import { Platform, Share, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { CopyableCode } from './CopyableCode';
import { createStylesHook, useTheme } from '../../context/theme';
import { useServerUrl } from '../../hooks/accounts/useAuthentication';
import { useAction } from '../../hooks/useAction';
import { radius, spacing } from '../../theme/tokens';
import type { Invite } from '../../types/team';
import { DEVICE_TIMEZONE, formatInstant } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';

const QR_CODE_SIZE = 168;

export function InviteDetails({ invite }: { invite: Invite }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const appLink = `tappet://join?code=${invite.code}&server=${encodeURIComponent(useServerUrl())}`;
  const share = useAction(() => Share.share({ message: `Join our team on Tappet: ${invite.url}` }));
  return (
    <Column gap="md">
      {invite.isEmailed && <Notice tone="green" icon="mail" message={`E-mailed to ${invite.email}`} />}
      {invite.email !== null && !invite.isEmailed && (
        <Notice
          tone="amber"
          icon="mail"
          message="This server does not send e-mail. Pass on the code or the link."
        />
      )}
      <AppText variant="small" color="textSecondary" align="center">
        Scan it with a phone that has Tappet
      </AppText>
      <View accessible role="img" aria-label="Invite QR code" style={styles.qrCode}>
        <QRCode value={appLink} size={QR_CODE_SIZE} color={colors.ink} backgroundColor={colors.paper} />
      </View>
      <CopyableCode
        code={invite.code}
        url={invite.url}
        caption={`Works once, until ${formatInstant(invite.expiresAt, 'weekday', DEVICE_TIMEZONE)}`}
      />
      {Platform.OS !== 'web' && <Button icon="share-outline" label="Share" onPress={share.runAction} />}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  qrCode: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));
