// Entry point of debug builds: the phone's real services, with sandbox billing and a placeholder ad.
import { registerRootComponent } from 'expo';
import { createApp } from '../src/app/createApp';
import { createNativeServices } from '../src/native/createNativeServices';
import { AdPlaceholder } from './billing/AdPlaceholder';
import { fakeBilling } from './billing/fakeBilling';
import { withSampleNotice } from './withSampleNotice';

const services = {
  ...createNativeServices(process.env.EXPO_PUBLIC_API_URL),
  billing: fakeBilling,
  AdSlot: AdPlaceholder,
};

registerRootComponent(withSampleNotice(createApp(services)));
