import { PROMPT_STAGES } from '../machine/prompts';
import type { SimulatedDrive } from './driveSimulation';

/** What went wrong in a drive that followed its whole plan. */
export function listDriveFaults(drive: SimulatedDrive): string[] {
  const { route, stops } = drive.state.plan;
  const announcements = drive.listPrompts('depart', 'maneuver').map((prompt) => {
    const stage = prompt.kind === 'depart' ? 'final' : prompt.stage;
    const { index } = prompt.maneuver;
    return { index, stage, rank: index * PROMPT_STAGES.length + PROMPT_STAGES.indexOf(stage) };
  });
  const orderFaults = announcements
    .filter(({ rank }, position) => position > 0 && rank <= announcements[position - 1].rank)
    .map(({ index, stage }) => `Repeated or out of order: maneuverIndex=${index}, stage=${stage}`);
  const finalIndexes = new Set(announcements.filter(({ stage }) => stage === 'final').map(({ index }) => index));
  const omissionFaults = route.maneuvers
    .filter(({ index, kind }) => kind !== 'arrive' && !finalIndexes.has(index))
    .map(({ index }) => `Not announced: maneuverIndex=${index}`);
  const arrivalFaults = stops.flatMap((stop) => {
    const promptCount = drive.listPrompts('arrival').filter((prompt) => prompt.stop === stop).length;
    return promptCount === 1 ? [] : `Expected one arrival prompt: stop=${stop.name}, promptCount=${promptCount}`;
  });
  const requestCount = drive.countEffects('requestRoute');
  const replanFaults = requestCount === 0 ? [] : [`Re-planned on the route: requestCount=${requestCount}`];
  return [...orderFaults, ...omissionFaults, ...arrivalFaults, ...replanFaults];
}
