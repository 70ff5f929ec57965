import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../src/i18n/FormatterContext';
import type { IssuedLinkCode } from '../../api/linkCodes';
import { Banner } from '../Banner';
import classes from './IssuedCode.module.css';

interface IssuedCodeProps {
  linkCode: IssuedLinkCode;
  /** The email address that the code is mailed to, if any. */
  recipient?: string | null;
  onClose: () => void;
}

export function IssuedCode({
  linkCode: { code, expiresAt },
  recipient,
  onClose,
}: IssuedCodeProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const clipboard = useClipboard();
  const formattedCode = `${code.slice(0, 4)}-${code.slice(4)}`;

  return (
    <Stack gap="lg">
      <Text c="dimmed">{t('linkCodes.issued.hint')}</Text>
      <div className={classes.panel}>
        <QRCodeSVG
          className={classes.qrCode}
          value={`siteround://link?code=${code}`}
          title={t('linkCodes.issued.qrCode')}
          size={184}
          marginSize={4}
        />
        <code className={classes.code}>{formattedCode}</code>
        <Text size="sm" c="dimmed">
          {t('linkCodes.issued.expiry', { time: formatInstant(expiresAt) })}
        </Text>
      </div>
      {recipient && (
        <Banner tone="success" icon={faEnvelope}>
          {t('linkCodes.issued.mailed', { email: recipient })}
        </Banner>
      )}
      {clipboard.error && (
        <Banner tone="error">{t('linkCodes.issued.copyFailed')}</Banner>
      )}
      <Group grow gap="sm">
        <Button
          autoFocus
          variant="light"
          leftSection={
            <FontAwesomeIcon icon={clipboard.copied ? faCheck : faCopy} />
          }
          onClick={() => clipboard.copy(formattedCode)}
        >
          {t(
            clipboard.copied
              ? 'linkCodes.issued.copied'
              : 'linkCodes.issued.copy',
          )}
        </Button>
        <Button onClick={onClose}>{t('linkCodes.issued.done')}</Button>
      </Group>
    </Stack>
  );
}
