import {useImperativeHandle, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {colors} from '../theme';

// An address outside this list would be handed to the system's browser. Inside it, `isThePage` refuses it.
const ANY_ORIGIN = ['*'];

const isThePage = ({url}) => url === 'about:blank';

/**
 * The 3D page, which may load nothing and go nowhere. `ref.post(text)` and `onText` carry its
 * messages. `onGone` means that it will send no more.
 */
export default function HallFrame({ref, label, onText, onGone}) {
  const webView = useRef();
  useImperativeHandle(ref, () => ({
    post: text => webView.current?.postMessage(text),
  }));
  return (
    <WebView
      ref={webView}
      accessibilityLabel={label}
      // Not an import, so that someone who keeps to the list never holds the page in memory.
      source={require('@exhibition/hall/dist/page.json')}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={isThePage}
      onMessage={({nativeEvent}) => onText(nativeEvent.data)}
      onError={onGone}
      onRenderProcessGone={onGone}
      onContentProcessDidTerminate={onGone}
      allowFileAccess={false}
      allowsLinkPreview={false}
      domStorageEnabled={false}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      automaticallyAdjustContentInsets={false}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({page: {backgroundColor: colors.clear}});
