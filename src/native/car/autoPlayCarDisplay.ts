import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { HybridAutoPlay, MapTemplate, setIconFont } from '@iternio/react-native-auto-play';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { CarApp, CarDisplay, CarView } from '../../shared/services/car';
import { createMapRoot, reportColorScheme } from './createMapRoot';
import { createViewRenderer } from './createViewRenderer';

/** The name under which both native projects bundle the icon font. */
const ICON_FONT_NAME = 'car_icons';
/** Android Auto also stops navigation just before it reports a disconnection, which guidance must outlast. */
const DISCONNECTION_TIMEOUT_MS = 1000;

interface CarConnection {
  render: (view: CarView) => void;
  close: () => void;
}

function openConnection(app: CarApp): CarConnection {
  let cancelTimer: ReturnType<typeof setTimeout> | undefined;
  const mapTemplate = new MapTemplate({
    component: createMapRoot(app),
    onAppearanceDidChange: (colorScheme) => reportColorScheme(app, colorScheme),
    onStopNavigation: () => {
      if (Platform.OS === 'android') {
        cancelTimer = setTimeout(() => app.onNavigationCancel(), DISCONNECTION_TIMEOUT_MS);
      } else {
        app.onNavigationCancel();
      }
    },
    onAutoDriveEnabled: () => app.onTestDriveEnable(),
  });
  const renderView = createViewRenderer(mapTemplate);
  const queue = pLimit(1);
  const enqueueUpdate = (update: () => Promise<void>): void => {
    queue(update).catch((error: unknown) => console.warn('Car display update failed', error));
  };
  enqueueUpdate(() => mapTemplate.setRootTemplate());
  return {
    render: (view) => enqueueUpdate(() => renderView(view)),
    close: () => {
      clearTimeout(cancelTimer);
      queue.clearQueue();
    },
  };
}

let connection: CarConnection | null = null;

/** CarPlay and Android Auto. */
export const autoPlayCarDisplay: CarDisplay = {
  register: (app) => {
    setIconFont(ICON_FONT_NAME, MaterialCommunityIcons.getRawGlyphMap() as Record<string, number>);
    const removeFunctions = [
      HybridAutoPlay.addListener('didConnect', () => {
        connection = openConnection(app);
        app.onConnect();
      }),
      HybridAutoPlay.addListener('didDisconnect', () => {
        connection?.close();
        connection = null;
        app.onDisconnect();
      }),
    ];
    return () => removeFunctions.forEach((removeListener) => removeListener());
  },
  render: (view) => connection?.render(view),
};
