import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Notice, Row } from '@/components/ui';
import {
  pickPhoto,
  type Photo,
  type PhotoOrigin,
  type PhotoProblem,
} from '@/services/files/paper-photos';

const ORIGINS = [
  { origin: 'camera', icon: 'camera', variant: 'solid' },
  { origin: 'library', icon: 'images', variant: 'soft' },
] as const;

/** Takes a photo or picks one, and says why when it cannot. */
export function PhotoButtons({ onTake }: { onTake: (photo: Photo) => void }): ReactElement {
  const { t } = useTranslation();
  const [working, setWorking] = useState<PhotoOrigin>();
  const [problem, setProblem] = useState<PhotoProblem>();

  const choose = async (origin: PhotoOrigin): Promise<void> => {
    setProblem(undefined);
    setWorking(origin);
    const photo = await pickPhoto(origin);
    if (typeof photo === 'string') setProblem(photo);
    else if (photo) onTake(photo);
    setWorking(undefined);
  };

  return (
    <>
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
    </>
  );
}
