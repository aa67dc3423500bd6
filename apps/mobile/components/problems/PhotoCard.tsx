import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoButtons } from '@/components/photos/PhotoButtons';
import { PhotoFrame, TakenImage } from '@/components/photos/PhotoFrame';
import { Button, Card, Column, Text } from '@/components/ui';
import type { Photo } from '@/services/files/paper-photos';

/** A photo that is taken and not yet sent. It outlives the form, in case only the words get through. */
export interface PhotoDraft {
  photo: Photo | undefined;
  setPhoto: (photo: Photo | undefined) => void;
  send: () => Promise<void>;
  sending: boolean;
}

export function PhotoCard({
  draft: { photo, setPhoto, sending },
  children,
}: {
  draft: PhotoDraft;
  /** Shown under a photo once there is one. */
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="none">
        <Text variant="strong">{t('problems.photo.add')}</Text>
        <Text variant="small" color="muted">
          {t('problems.photo.private')}
        </Text>
      </Column>
      {photo ? (
        <>
          <PhotoFrame>
            <TakenImage photo={photo} label={t('problems.photo.label')} />
          </PhotoFrame>
          {children}
          <Button
            compact
            variant="plain"
            label={t('problems.photo.remove')}
            disabled={sending}
            onPress={() => setPhoto(undefined)}
          />
        </>
      ) : (
        <PhotoButtons onTake={setPhoto} />
      )}
    </Card>
  );
}
