import { type NavigationProp, type ParamListBase, useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { MENU_SECTIONS, type MenuEntry, type ScreenDefinition } from '../../navigation/routes';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme';
import { matchMenuSearch } from './match-menu-search';

type MenuLink = MenuEntry & Pick<ScreenDefinition, 'name' | 'title'>;

interface MenuGroup {
  section: MenuEntry['section'];
  links: MenuLink[];
}

interface MenuSectionsProps {
  groups: MenuGroup[];
  /** Collapses every section except "Daily work". */
  isCompact: boolean;
}

export function MenuSections({ groups, isCompact }: MenuSectionsProps): ReactElement {
  const isCollapsible = ({ section }: MenuGroup): boolean => isCompact && section !== 'Daily work';
  const listedGroups = groups.filter((group) => !isCollapsible(group));
  const collapsibleGroups = groups.filter(isCollapsible);
  return (
    <>
      {listedGroups.map(({ section, links }) => (
        <Section key={section} title={section}>
          <RowGroup>
            {links.map((link) => (
              <MenuRow key={link.name} {...link} />
            ))}
          </RowGroup>
        </Section>
      ))}
      {collapsibleGroups.length > 0 && (
        <Section title="Manage">
          {collapsibleGroups.map((group) => (
            <CollapsibleGroup key={group.section} {...group} />
          ))}
        </Section>
      )}
    </>
  );
}

function CollapsibleGroup({ section, links }: MenuGroup): ReactElement {
  const theme = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <RowGroup>
      <ListRow
        title={section}
        subtitle={isExpanded ? undefined : links.map(({ title }) => title).join(', ')}
        trailing={<Chevron size={20} color={theme.muted} />}
        selected={isExpanded}
        expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && links.map((link) => <MenuRow key={link.name} {...link} />)}
    </RowGroup>
  );
}

function MenuRow({ name, title, hint, icon }: MenuLink): ReactElement {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return (
    <ListRow
      title={title}
      subtitle={hint}
      leading={<IconTile icon={icon} />}
      onPress={() => navigation.navigate<string>(name)}
    />
  );
}

/** Returns the non-empty sections, each with its links that match `searchText`, sorted by title. */
export function listMenuGroups(screens: ScreenDefinition[], searchText: string): MenuGroup[] {
  const matchingLinks = screens
    .flatMap(({ name, title, menu }) => (menu ? [{ name, title, ...menu }] : []))
    .filter(({ title, hint, section }) => matchMenuSearch(`${title} ${hint} ${section}`, searchText))
    .sort((a, b) => a.title.localeCompare(b.title));
  return MENU_SECTIONS.map((section) => ({
    section,
    links: matchingLinks.filter((link) => link.section === section),
  })).filter(({ links }) => links.length > 0);
}
