import { useState, type FC } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ZoomableImage } from '../../components/files/ZoomableImage';
import { useThemeColors } from '../../hooks/useTheme';
import { getAppServices } from '../../services/appServices';
import { useSessionStore } from '../../stores/sessionStore';
import type { RemoteFile } from '../../types/files';
import { getFileKind } from '../../utils/files';

interface FilePreviewProps {
  file: RemoteFile;
  onError(): void;
}

/** Android's WebView cannot show a PDF, so both platforms use the server's pdf.js page. */
const PdfPreview: FC<FilePreviewProps> = ({ file, onError }) => {
  const { serverUrl, EmbeddedPage } = getAppServices();
  const accessToken = useSessionStore((state) => state.session?.accessToken);
  return (
    <EmbeddedPage
      url={new URL(`${serverUrl}/static/pdf-viewer/index.html`).href}
      title={file.name}
      message={JSON.stringify({ uploadId: file.uploadId, accessToken })}
      onError={onError}
    />
  );
};

const ImagePreview: FC<FilePreviewProps> = ({ file, onError }) => {
  const colors = useThemeColors();
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View style={{ flex: 1, backgroundColor: colors.mediaBackground }}>
      <ZoomableImage uploadId={file.uploadId} label={file.name} onLoad={() => setIsLoaded(true)} onError={onError} />
      {!isLoaded && (
        <ActivityIndicator accessibilityLabel="Loading" color={colors.onGradient} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
};

export const FilePreview: FC<FilePreviewProps> = (props) =>
  getFileKind(props.file.mimeType) === 'pdf' ? <PdfPreview {...props} /> : <ImagePreview {...props} />;
