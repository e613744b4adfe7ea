import {
  CALIBRATION_STATUS_NAMES,
  EQUIPMENT_KIND_NAMES,
  formatDay,
  joined,
  type CalibrationStatus,
  type Equipment,
} from '@airtest/domain';
import type { ReactElement, ReactNode } from 'react';
import { Chip, Row, Text, useLayout, type ChipProps } from '../../ui';

const NO_BREAK_SPACE = '\u00A0';

const LOOKS: Record<CalibrationStatus, Omit<ChipProps, 'label'>> = {
  expired: { tone: 'fail', icon: 'error' },
  dueSoon: { tone: 'warn', icon: 'clock' },
  inDate: { icon: 'check' },
  retired: { icon: 'cancelled' },
};

export function CalibrationChip({ status }: { status: CalibrationStatus }): ReactElement {
  return <Chip label={CALIBRATION_STATUS_NAMES[status]} {...LOOKS[status]} />;
}

export const diameterText = (kind: Equipment['kind'], value?: string): string | undefined =>
  kind === 'graticule' && value ? `${value} µm` : undefined;

interface EquipmentRowProps {
  item: Equipment;
  chip?: ReactNode;
  onPress?: () => unknown;
}

export function EquipmentRow({ item, chip, onPress }: EquipmentRowProps): ReactElement {
  const { phone } = useLayout();
  const until = `until ${formatDay(item.calibratedUntil)}`.replaceAll(' ', NO_BREAK_SPACE);
  return (
    <Row
      title={item.ref}
      subtitle={joined([
        EQUIPMENT_KIND_NAMES[item.kind],
        diameterText(item.kind, item.value),
        phone ? until : item.description,
      ])}
      trailing={
        <>
          {chip}
          {!phone && (
            <Text color="muted" align="right" tabular style={{ minWidth: 140 }}>
              {until}
            </Text>
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
