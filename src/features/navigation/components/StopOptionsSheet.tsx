import type { ReactElement } from 'react';
import { ListGroup } from '../../../shared/components/ListGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import type { StopAction } from '../guidance/guidanceActions';

interface StopOptionsSheetProps {
  isVisible: boolean;
  stopName: string;
  actions: StopAction[];
  onClose: () => void;
}

export function StopOptionsSheet({ isVisible, stopName, actions, onClose }: StopOptionsSheetProps): ReactElement {
  return (
    <ModalSheet isVisible={isVisible} title={stopName} onClose={onClose}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            iconColor="accent"
            trailing={null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
