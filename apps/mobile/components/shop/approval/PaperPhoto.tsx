import type { DocumentKind, Upload } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Button, Card, Column, Icon, Notice, Row, Text } from '@/components/ui';
import { color, radius, size, space } from '@/constants/theme';
import {
  pickPhoto,
  type Paper,
  type PhotoOrigin,
  type PhotoProblem,
} from '@/services/files/paper-photos';
import { useUploadDocumentMutation } from '@/store/api/shop';
import { formatWhen } from '@/utils/dates';
import { describeFailure, isRetryable } from '@/utils/failures';
import { PaperImage } from './PaperImage';

const ORIGINS = [
  { origin: 'camera', icon: 'camera', variant: 'solid' },
  { origin: 'library', icon: 'images', variant: 'soft' },
] as const;

/** Shows a paper's newest photo, and sends a new one as soon as it is taken. */
export function PaperPhoto({
  kind,
  documents,
}: {
  kind: DocumentKind;
  documents: Paper[];
}): ReactElement {
  const { t } = useTranslation();
  const [send, { error, isLoading }] = useUploadDocumentMutation();
  const [working, setWorking] = useState<PhotoOrigin>();
  const [problem, setProblem] = useState<PhotoProblem>();
  const [taken, setTaken] = useState<Upload>();
  const papers = documents.filter((paper) => paper.kind === kind);
  const paper = papers.find(({ stage }) => stage === 'requested') ?? papers[0];
  const unsent = isRetryable(error) && taken;

  const choose = async (origin: PhotoOrigin): Promise<void> => {
    setProblem(undefined);
    setWorking(origin);
    const photo = await pickPhoto(origin);
    if (typeof photo === 'string') setProblem(photo);
    else if (photo) {
      setTaken(photo);
      await send({ kind, upload: photo });
    }
    setWorking(undefined);
  };

  return (
    <Card>
      <Column gap="none">
        <Text variant="strong">{t(`approval.photo.of.${kind}`)}</Text>
        <Text variant="small" color="muted">
          {t('approval.photo.private')}
        </Text>
      </Column>
      <Column
        align="center"
        justify="center"
        gap="sm"
        style={[styles.frame, paper ? styles.filled : styles.empty]}
      >
        {paper ? (
          <PaperImage key={paper.stage + paper.uploadedAt} kind={kind} stage={paper.stage} />
        ) : (
          <>
            <Icon name="scan-outline" size="xl" />
            <Text variant="small" color="muted" align="center">
              {t('approval.photo.tip')}
            </Text>
          </>
        )}
      </Column>
      {paper && (
        <Text variant="small" color="muted">
          {t(`approval.photo.stage.${paper.stage}`, { when: formatWhen(paper.uploadedAt) })}
        </Text>
      )}
      {problem && (
        <Notice tone="warning" message={t(`approval.photo.${problem}`)}>
          {problem === 'refused' && (
            <Button
              compact
              variant="outline"
              label={t('approval.photo.settings')}
              onPress={() => Linking.openSettings()}
            />
          )}
        </Notice>
      )}
      {error ? (
        <Notice tone="danger" message={describeFailure(error)}>
          {unsent && (
            <Button
              compact
              variant="outline"
              label={t('approval.photo.resend')}
              onPress={() => send({ kind, upload: unsent })}
            />
          )}
        </Notice>
      ) : null}
      <Row align="fill">
        {ORIGINS.map(({ origin, ...look }) => (
          <Button
            key={origin}
            {...look}
            grow
            compact
            label={t(`approval.photo.${origin}`)}
            busy={working === origin}
            disabled={isLoading || working !== undefined}
            onPress={() => choose(origin)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: space.lg,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: color.well,
  },
  filled: { height: size.map },
  empty: { borderWidth: size.hairline, borderStyle: 'dashed', borderColor: color.outline },
});
