// Entry point of the router's process, which `startRouter` spawns.
import { startHttpService } from '../service';
import { createRouterApp } from './app';

const [tileDirectory, port] = process.argv.slice(2);

void startHttpService(createRouterApp(tileDirectory), Number(port));
