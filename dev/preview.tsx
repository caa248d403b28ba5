import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { createApp } from '../src/app/createApp';
import { createPreviewServices } from './preview/createPreviewServices';
import { PreviewMapView } from './preview/map/PreviewMapView';
import { PreviewControls } from './preview/PreviewControls';
import { API_URL } from './preview/settings';
import { simulateDevice } from './preview/simulateDevice';
import { withSampleNotice } from './withSampleNotice';

simulateDevice();
registerRootComponent(withSampleNotice(createApp(createPreviewServices(API_URL, PreviewMapView))));
createRoot(document.getElementById('controls')!).render(<PreviewControls />);
