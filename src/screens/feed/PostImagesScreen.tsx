import { useState, type FC } from 'react';
import { AppText } from '../../components/AppText';
import { ZoomableImage } from '../../components/files/ZoomableImage';
import { Column } from '../../components/Layout';
import type { ScreenProps } from '../../types/navigation/root';
import { MediaLoader } from './viewer/MediaLoader';
import { Pager } from './viewer/Pager';
import { PostViewer } from './viewer/PostViewer';
import { ViewerHeader } from './viewer/ViewerLayout';

export const PostImagesScreen: FC<ScreenProps<'PostImages'>> = ({ route }) => {
  const [pageIndex, setPageIndex] = useState(route.params.imageIndex);
  return (
    <PostViewer postId={route.params.postId}>
      {({ media, author, firm }) => (
        <>
          <Pager
            isHorizontal
            items={media}
            keyExtractor={(image) => image.uploadId}
            pageIndex={pageIndex}
            onPageChange={setPageIndex}
            renderPage={({ uploadId }, index) => (
              <MediaLoader>
                {(setStatus) => (
                  <ZoomableImage
                    uploadId={uploadId}
                    label={`Photo ${index + 1} by ${(firm ?? author).name}`}
                    onLoad={() => setStatus('ready')}
                    onError={() => setStatus('failed')}
                  />
                )}
              </MediaLoader>
            )}
          />
          <ViewerHeader>
            <Column isFlexible>
              <AppText variant="cardTitle" role="heading">
                {media.length > 1 ? `${pageIndex + 1} of ${media.length}` : 'Photo'}
              </AppText>
            </Column>
          </ViewerHeader>
        </>
      )}
    </PostViewer>
  );
};
