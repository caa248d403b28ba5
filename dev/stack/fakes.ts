import { createGeocoderApp } from '../fakes/geocoder';
import { createMailboxApp, type MailMessage, startSmtpServer } from '../fakes/mail';
import { createWeatherApp } from '../fakes/weather';
import type { Town } from '../towns/towns';
import type { Environment } from './processes';
import { startGroup, startHttpService, type Stoppable } from './service';

interface FakeOptions {
  /** The geocoder offers the towns that this router covers. */
  routerUrl: string;
  /** A service whose URL is set here gets no fake. */
  environment?: Environment;
  mailboxPort?: number;
  onMail?: (message: MailMessage) => void;
}

interface Fakes extends Stoppable {
  settings: { GEOCODER_URL: string; WEATHER_URL: string; SMTP_URL: string };
  mailboxUrl: string;
}

async function fetchTowns(routerUrl: string): Promise<Town[]> {
  const response = await fetch(`${routerUrl}/towns.json`);
  return response.json();
}

export function startFakes({ routerUrl, environment = {}, mailboxPort, onMail }: FakeOptions): Promise<Fakes> {
  const messages: MailMessage[] = [];
  const storeMessage = (message: MailMessage): void => {
    messages.push(message);
    onMail?.(message);
  };

  return startGroup(async (group) => ({
    settings: {
      GEOCODER_URL:
        environment.GEOCODER_URL ||
        group.add(await startHttpService(createGeocoderApp(await fetchTowns(routerUrl)))).url,
      WEATHER_URL: environment.WEATHER_URL || group.add(await startHttpService(createWeatherApp())).url,
      SMTP_URL: environment.SMTP_URL || group.add(await startSmtpServer(storeMessage)).url,
    },
    mailboxUrl: group.add(await startHttpService(createMailboxApp(messages), mailboxPort)).url,
  }));
}
