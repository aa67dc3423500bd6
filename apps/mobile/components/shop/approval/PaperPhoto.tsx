import { api, buildRequest, type DocumentKind } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoButtons } from '@/components/photos/PhotoButtons';
import { PhotoFrame, TakenImage } from '@/components/photos/PhotoFrame';
import { PrivateImage } from '@/components/photos/PrivateImage';
import { Card, Column, Icon, Text } from '@/components/ui';
import type { Paper, Photo } from '@/services/files/paper-photos';
import { formatWhen } from '@/utils/dates';

interface Props {
  kind: DocumentKind;
  documents: Paper[];
  /** A new photo, which its form sends on Save. */
  taken?: Photo;
  onTake: (photo: Photo) => void;
}

/** Shows a paper's newest photo, and takes another. */
export function PaperPhoto({ kind, documents, taken, onTake }: Props): ReactElement {
  const { t } = useTranslation();
  const papers = documents.filter((paper) => paper.kind === kind);
  const paper = papers.find(({ stage }) => stage === 'requested') ?? papers[0];
  const label = t(`approval.photo.of.${kind}`);

  return (
    <Card>
      <Column gap="none">
        <Text variant="strong">{label}</Text>
        <Text variant="small" color="muted">
          {t('approval.photo.private')}
        </Text>
      </Column>
      <PhotoFrame empty={!taken && !paper}>
        {taken ? (
          <TakenImage photo={taken} label={label} />
        ) : paper ? (
          <PrivateImage
            key={paper.stage + paper.uploadedAt}
            url={buildRequest(api.getDocument, { kind, stage: paper.stage }).url}
            label={label}
          />
        ) : (
          <>
            <Icon name="scan-outline" size="xl" />
            <Text variant="small" color="muted" align="center">
              {t('approval.photo.tip')}
            </Text>
          </>
        )}
      </PhotoFrame>
      {taken && (
        <Text variant="small" color="brand">
          {t('approval.photo.unsent')}
        </Text>
      )}
      {paper && !taken && (
        <Text variant="small" color="muted">
          {t(`approval.photo.stage.${paper.stage}`, { when: formatWhen(paper.uploadedAt) })}
        </Text>
      )}
      <PhotoButtons onTake={onTake} />
    </Card>
  );
}
