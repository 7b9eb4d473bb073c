import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RECORD_KINDS } from '@/domain/features';
import { type RecordFile, useFireFeatures } from '@/stores/fireFeatures';
import { dismissOpening, openRecordFile, removeRecordFile, useOpening } from '@/stores/records';

import { Action } from '../kit/Action';
import { Confirm } from '../kit/Confirm';
import { Disclaimer, Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { Section } from '../kit/Section';
import { Txt } from '../kit/Txt';
import { OpeningStatus } from './OpeningStatus';
import { RecordFileRow } from './RecordFileRow';

export function RecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const { files } = useFireFeatures();
  const opening = useOpening();
  const [removing, setRemoving] = useState<RecordFile | null>(null);
  const held = RECORD_KINDS.flatMap((kind) => files[kind] ?? []);

  useEffect(() => dismissOpening, []);

  return (
    <Page title={t('records.files.title')} back>
      <Section>
        <Txt>{t('records.files.intro')}</Txt>
        <Action
          size="value"
          label={t('records.files.open')}
          disabled={opening.step === 'reading'}
          onPress={() => void openRecordFile()}
        />
        <OpeningStatus opening={opening} />
      </Section>
      {held.map((file) => (
        <RecordFileRow key={file.kind} file={file} onRemove={() => setRemoving(file)} />
      ))}
      {held.length === 0 && <Txt muted>{t('records.files.none')}</Txt>}
      <Section title={t('records.files.whereTitle')}>
        {RECORD_KINDS.map((kind) => (
          <Note key={kind}>
            {t('records.share.fact', {
              name: t(`records.layer.${kind}`),
              value: t(`records.files.where.${kind}`),
            })}
          </Note>
        ))}
      </Section>
      <Section>
        <Note>{t('records.files.limits')}</Note>
        <Disclaimer />
      </Section>
      {removing && (
        <Confirm
          question={t('records.files.removeQuestion', { name: removing.name })}
          detail={t('records.files.removeDetail')}
          confirmLabel={t('records.files.remove')}
          onCancel={() => setRemoving(null)}
          onConfirm={() => {
            void removeRecordFile(removing);
            setRemoving(null);
          }}
        />
      )}
    </Page>
  );
}
