import type { NamedLocation } from '../../lib/plan-form/PlanFormProvider';
import { formatLocationKey } from '../../lib/timetable/locationRef';
import { ListRow, RowGroup } from '../ui';
import type { LocationOption } from './useLocationOptions';

interface LocationOptionListProps {
  options: readonly LocationOption[];
  onSelect(location: NamedLocation): void;
}

export function LocationOptionList({ options, onSelect }: LocationOptionListProps) {
  return (
    <RowGroup>
      {options.map(({ location, title, subtitle, icon }, optionIndex) => (
        <ListRow
          key={`${optionIndex}:${formatLocationKey(location.ref)}`}
          icon={icon}
          title={title}
          subtitle={subtitle}
          onPress={() => onSelect(location)}
        />
      ))}
    </RowGroup>
  );
}
