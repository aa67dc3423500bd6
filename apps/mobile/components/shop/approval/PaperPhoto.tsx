import type { DocumentKind } from '@water/core';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Button, Card, Column, Icon, Notice, Row, Text } from '@/components/ui';
import { color, radius, size, space } from '@/constants/theme';
import {
  pickPhoto,
  type Paper,
  type Photo,
  type PhotoOrigin,
  type PhotoProblem,
} from '@/services/files/paper-photos';
import { formatWhen } from '@/utils/dates';
import { PaperImage } from './PaperImage';

const ORIGINS = [
  { origin: 'camera', icon: 'camera', variant: 'solid' },
  { origin: 'library', icon: 'images', variant: 'soft' },
] as const;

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
  const [working, setWorking] = useState<PhotoOrigin>();
  const [problem, setProblem] = useState<PhotoProblem>();
  const papers = documents.filter((paper) => paper.kind === kind);
  const paper = papers.find(({ stage }) => stage === 'requested') ?? papers[0];

  const choose = async (origin: PhotoOrigin): Promise<void> => {
    setProblem(undefined);
    setWorking(origin);
    const photo = await pickPhoto(origin);
    if (typeof photo === 'string') setProblem(photo);
    else if (photo) onTake(photo);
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
        style={[styles.frame, taken || paper ? styles.filled : styles.empty]}
      >
        {taken ? (
          <Image
            testID="paper-image"
            accessibilityLabel={t(`approval.photo.of.${kind}`)}
            source={taken.uri}
            cachePolicy="none"
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : paper ? (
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
      <Row align="fill">
        {ORIGINS.map(({ origin, ...look }) => (
          <Button
            key={origin}
            {...look}
            grow
            compact
            label={t(`approval.photo.${origin}`)}
            busy={working === origin}
            disabled={working !== undefined}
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
