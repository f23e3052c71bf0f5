import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { HapticsGateway, LinkGateway, NetworkGateway, ShareGateway } from '../gateways/device.gateways';

// NetInfo's reachability test would call a third-party host; the app's own requests show reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkAdapter: NetworkGateway = {
  onConnectivityChange: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};

export const linkAdapter: LinkGateway = {
  onLinkOpen(listener) {
    const reportUrl = (url: string | null) => {
      if (url?.startsWith('outdo://')) listener(url.replace(/^outdo:\/+/, '/'));
    };
    void Linking.getInitialURL().then(reportUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => reportUrl(url));
    return () => subscription.remove();
  },
  openAppSettings: () => Linking.openSettings(),
  async openUrl(url) {
    await Linking.openURL(url);
  },
};

export const shareAdapter: ShareGateway = {
  async shareText(message) {
    await Share.share({ message });
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async shareView(view) {
    const path = await captureRef(view, { format: 'png' });
    // iOS returns a bare path, and Android a file URL.
    await shareAsync(path.startsWith('file://') ? path : `file://${path}`, { mimeType: 'image/png' });
  },
};

export const hapticsAdapter: HapticsGateway = {
  playSelection: () => void Haptics.selectionAsync(),
  playSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
