import { HOME_SECTION_LABELS, HOME_SECTIONS, type HomeSection } from '@grocer/core/stores/layout';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { MoveButtons } from '../../ui/MoveButtons';
import { Row } from '../../ui/Stack';

interface HomeSectionsEditorProps {
  /** The visible sections, in order. */
  sections: HomeSection[];
  onChange: (sections: HomeSection[]) => void;
}

export function HomeSectionsEditor({ sections, onChange }: HomeSectionsEditorProps): ReactElement {
  const hiddenSections = HOME_SECTIONS.filter((section) => !sections.includes(section));
  return (
    <RowGroup>
      {[...sections, ...hiddenSections].map((section) => (
        <SectionRow key={section} section={section} sections={sections} onChange={onChange} />
      ))}
    </RowGroup>
  );
}

function SectionRow({
  section,
  sections,
  onChange,
}: HomeSectionsEditorProps & { section: HomeSection }): ReactElement {
  const label = HOME_SECTION_LABELS[section];
  const index = sections.indexOf(section);
  const isVisible = index >= 0;
  const otherSections = sections.filter((other) => other !== section);

  return (
    <ListRow
      title={label}
      subtitle={isVisible ? undefined : 'Hidden'}
      trailing={
        <Row gap="none">
          {isVisible && <MoveButtons label={label} item={section} items={sections} onChange={onChange} />}
          <Button
            label={`${isVisible ? 'Hide' : 'Show'} ${label}`}
            kind="plain"
            icon={isVisible ? Eye : EyeOff}
            iconOnly
            onPress={() => onChange(isVisible ? otherSections : [...sections, section])}
          />
        </Row>
      }
    />
  );
}
