import type { ReactElement } from 'react';
import { t } from '../../../i18n';
import type { RigProfile } from '../../../shared/api/types';
import { RadioRow } from '../../../shared/components/ChoiceRows';
import { ListGroup } from '../../../shared/components/ListGroup';
import { listRigFacts } from '../utils/listRigFacts';

const RIG_SOURCES = ['phoneRig', 'accountRig'] as const;

interface RigChoicesProps extends Record<(typeof RIG_SOURCES)[number], RigProfile> {
  selectedRig: RigProfile | null;
  onSelect: (rig: RigProfile) => void;
}

/** Two versions of the rig, each described by its name and by what differs. */
export function RigChoices({ selectedRig, onSelect, ...rigs }: RigChoicesProps): ReactElement {
  const factLists = RIG_SOURCES.map((source) => listRigFacts(rigs[source], rigs.phoneRig.units));
  const isDifference = (fact: string): boolean => factLists.some((facts) => !facts.includes(fact));
  return (
    <ListGroup>
      {RIG_SOURCES.map((source, index) => (
        <RadioRow
          key={source}
          label={t(`account.conflict.${source}`)}
          description={[rigs[source].name, ...factLists[index].filter(isDifference)].join(' · ')}
          isChecked={rigs[source] === selectedRig}
          onSelect={() => onSelect(rigs[source])}
        />
      ))}
    </ListGroup>
  );
}
