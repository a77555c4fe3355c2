import { type NavigationProp, type ParamListBase, useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { MENU_SECTIONS, type ScreenDefinition } from '../../navigation/routes';
import { RowGroup, Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

interface MenuSectionsProps {
  screens: ScreenDefinition[];
  searchText: string;
}

export function MenuSections({ screens, searchText }: MenuSectionsProps): ReactNode {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const entries = screens
    .flatMap(({ name, title, menu }) => (menu ? [{ name, title, ...menu }] : []))
    .filter(({ title, hint, section }) =>
      `${title} ${hint} ${section}`.toLowerCase().includes(searchText.toLowerCase()),
    );

  if (searchText && entries.length === 0) {
    return <EmptyState icon={SearchX} title="Nothing matches" detail="Try another word." />;
  }
  return MENU_SECTIONS.map((section) => {
    const sectionEntries = entries.filter((entry) => entry.section === section);
    if (sectionEntries.length === 0) return null;
    return (
      <Section key={section} title={section}>
        <RowGroup>
          {sectionEntries.map(({ name, title, hint, icon }) => (
            <ListRow
              key={name}
              title={title}
              subtitle={hint}
              leading={<IconTile icon={icon} />}
              onPress={() => navigation.navigate<string>(name)}
            />
          ))}
        </RowGroup>
      </Section>
    );
  });
}
