import { formatDayAndTime } from '@airtest/domain';
import type { Device } from '@airtest/sync/api';
import type { ReactElement } from 'react';
import { Button, Chip, Group, Row, showToast } from '../../ui';

export function DeviceGroup({
  devices,
  onRevoke,
}: {
  devices: Device[];
  onRevoke(id: string): Promise<unknown>;
}): ReactElement {
  async function revoke({ id, name }: Device): Promise<void> {
    await onRevoke(id);
    showToast(`${name} can no longer reach the server.`);
  }
  return (
    <Group
      title="Devices"
      note="Revoke a lost tablet to cut it off at once. Work that it has not sent stays on it, and is sent if its user signs in again."
    >
      {devices.length === 0 && <Row title="Not signed in anywhere" icon="tablet" />}
      {devices.map((device) => (
        <Row
          key={device.id}
          title={device.name}
          subtitle={`Last seen ${formatDayAndTime(device.lastSeenAt)}`}
          icon="tablet"
          trailing={device.current && <Chip label="This device" />}
          actions={
            !device.current && (
              <Button
                label="Revoke"
                name={`Revoke ${device.name}`}
                variant="destructive"
                onPress={() => revoke(device)}
              />
            )
          }
        />
      ))}
    </Group>
  );
}
