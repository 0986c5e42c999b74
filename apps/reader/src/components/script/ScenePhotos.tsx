import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoRefresh } from 'react-icons/io5';
import { useIntersectionObserver } from 'usehooks-ts';

import { usePhotoUrl } from '../../hooks/usePhotoUrl';
import { Dialog } from '../ui/Dialog';
import './ScenePhotos.css';

function ScenePhoto({ photoId, number }: { photoId: string; number: number }): ReactElement {
  const { t } = useTranslation();
  const { ref, isIntersecting } = useIntersectionObserver({ rootMargin: '100%' });
  const { data: url, isError, refetch } = usePhotoUrl(photoId, isIntersecting);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const label = t('photos.label', { number });

  return (
    <li ref={ref}>
      {isError && (
        <button type="button" aria-label={t('photos.retry')} onClick={() => refetch()}>
          <IoRefresh aria-hidden size={24} />
        </button>
      )}
      {url && (
        <button type="button" onClick={() => setIsEnlarged(true)}>
          <img src={url} alt={label} />
        </button>
      )}
      {isEnlarged && (
        <Dialog title={label} placement="center" onClose={() => setIsEnlarged(false)}>
          <img className="enlarged-photo" src={url} alt="" />
        </Dialog>
      )}
    </li>
  );
}

export function ScenePhotos({ photoIds }: { photoIds: string[] }): ReactElement {
  return (
    <ul className="scene-photos">
      {photoIds.map((photoId, index) => (
        <ScenePhoto key={photoId} photoId={photoId} number={index + 1} />
      ))}
    </ul>
  );
}
