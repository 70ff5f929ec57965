import { faQrcode } from '@fortawesome/free-solid-svg-icons/faQrcode';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LinkCode, useLinkCodes } from '../../api/linkCodes';
import { AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { LinkCodeDialog } from '../../components/linkCode/LinkCodeDialog';
import { Page } from '../../components/Page';
import { QueryContent } from '../../components/QueryContent';
import { LinkCodesTable } from './LinkCodesTable';
import { RevokeLinkCodeDialog } from './RevokeLinkCodeDialog';

export function LinkCodesPage(): ReactElement {
  const { t } = useTranslation();
  const linkCodesQuery = useLinkCodes();
  const [isCreating, createDialog] = useDisclosure();
  const [codeToRevoke, setCodeToRevoke] = useState<LinkCode | null>(null);

  return (
    <Page
      title={t('linkCodes.title')}
      description={t('linkCodes.description')}
      actions={
        <AddButton label={t('linkCodes.create')} onClick={createDialog.open} />
      }
    >
      <QueryContent query={linkCodesQuery}>
        {linkCodes =>
          linkCodes.length > 0 ? (
            <LinkCodesTable linkCodes={linkCodes} onRevoke={setCodeToRevoke} />
          ) : (
            <EmptyState
              icon={faQrcode}
              title={t('linkCodes.empty.title')}
              message={t('linkCodes.empty.message')}
              action={
                <Button variant="light" onClick={createDialog.open}>
                  {t('linkCodes.empty.action')}
                </Button>
              }
            />
          )
        }
      </QueryContent>
      {isCreating && <LinkCodeDialog onClose={createDialog.close} />}
      {codeToRevoke && (
        <RevokeLinkCodeDialog
          linkCode={codeToRevoke}
          onClose={() => setCodeToRevoke(null)}
        />
      )}
    </Page>
  );
}
