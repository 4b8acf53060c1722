import { Chip, ChipRow } from '../../../components/Chip';
import { ServiceDot } from '../../../components/sessions/ServiceDot';

/** Selects one of `services`, or all of them with an undefined id. */
export function ServiceChips({ services, selectedId, onSelect }) {
  return (
    <ChipRow>
      <Chip label="All services" isSelected={!selectedId} onPress={() => onSelect(undefined)} />
      {services.map(({ id, name, colour }) => (
        <Chip
          key={id}
          label={name}
          leading={id !== selectedId && <ServiceDot color={colour} />}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}
