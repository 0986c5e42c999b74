import type { ReactElement } from 'react';

import { ListGroup } from '../../src/components/ui/ListGroup';
import { ListRow } from '../../src/components/ui/ListRow';
import { Sheet } from '../../src/components/ui/Sheet';
import { showStorageError } from '../../src/stores/library/libraryThunks';
import type { DevControls } from '../devControls';
import { BILLING_FAULTS } from '../services/FakeBilling';
import { STORAGE_FAULTS } from '../services/FaultyStorage';
import { API_FAULTS, TEST_SIGN_IN_CODE } from '../services/InMemoryApi';
import { DevSwitch } from './DevSwitch';

interface DevPanelProps {
  controls: DevControls;
  onClose: () => void;
}

export function DevPanel({ controls, onClose }: DevPanelProps): ReactElement {
  const { apiSource, billing, connectivity, inMemoryApi, posture, storage } = controls.services;

  const runAndClose = (command: () => Promise<unknown>): void => {
    onClose();
    command().catch(showStorageError);
  };

  return (
    <Sheet title="Dev panel" onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="documents-outline"
          title="Load the sample scripts"
          onPress={() => runAndClose(controls.addAllSamples)}
        />
        <ListRow
          icon="videocam-outline"
          title="Load a sample shoot day"
          onPress={() => runAndClose(controls.addSampleShootDay)}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Forget Pro on this device"
          onPress={() => runAndClose(controls.clearEntitlement)}
        />
      </ListGroup>
      <DevSwitch
        label="Posture"
        options={['flat', 'book', 'tabletop', 'cover']}
        initialValue={posture.getValue().kind}
        onChange={controls.setPosture}
      />
      <DevSwitch
        label="Connectivity"
        options={['online', 'offline']}
        initialValue={connectivity.getValue()}
        onChange={connectivity.setValue}
      />
      <DevSwitch
        label="Billing fault"
        options={BILLING_FAULTS}
        initialValue={billing.fault}
        onChange={fault => (billing.fault = fault)}
      />
      <DevSwitch
        label="Storage fault"
        options={STORAGE_FAULTS}
        initialValue={storage.fault}
        onChange={fault => (storage.fault = fault)}
      />
      <DevSwitch
        label={`API (in memory, the code is ${TEST_SIGN_IN_CODE})`}
        options={['server', 'memory']}
        initialValue={apiSource.getValue()}
        onChange={apiSource.setValue}
      />
      <DevSwitch
        label="In-memory API fault"
        options={API_FAULTS}
        initialValue={inMemoryApi.fault}
        onChange={fault => (inMemoryApi.fault = fault)}
      />
    </Sheet>
  );
}
