import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { createApp } from '../src/app/createApp';
import { PreviewControls } from './preview/PreviewControls';
import { previewServices } from './preview/previewServices';
import { simulateDevice } from './preview/simulateDevice';
import { withSampleNotice } from './withSampleNotice';

simulateDevice();
registerRootComponent(withSampleNotice(createApp(previewServices)));
createRoot(document.getElementById('controls')!).render(<PreviewControls />);
