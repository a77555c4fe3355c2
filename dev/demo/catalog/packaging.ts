export const PACKAGING_COLORS = {
  blue: '#3b7dd8',
  brown: '#8a5a3c',
  green: '#3f9b5c',
  orange: '#f08a2c',
  pink: '#e86a9a',
  purple: '#7b4fa8',
  red: '#d9453d',
  teal: '#1f9ea3',
  yellow: '#efb92e',
};

interface Packaging {
  /** SVG elements on a 100 by 100 canvas, in which `currentColor` is the packaging's color. */
  body: string;
  /** Vertical center and side length of the icon on the label. */
  icon: { centerY: number; size: number };
}

const LABEL = 'fill="#fffaf0"';
const SHADE = 'fill="#000" opacity=".16"';
const METAL = 'fill="#b9c0c7"';

export const PACKAGINGS = {
  bag: {
    body: `<path d="M26 14h48q-3 8 0 22q4 24-1 40l2 10H25l2-10q-5-16-1-40q3-14 0-22" fill="currentColor"/>
      <path d="M26 14h48l-1 5H27zM26 81h48l1 5H25z" ${SHADE}/><circle cx="50" cy="50" r="19" ${LABEL}/>`,
    icon: { centerY: 50, size: 27 },
  },
  bottle: {
    body: `<path d="M45 15h10v10q0 4 5 9t5 12v35q0 5-5 5H40q-5 0-5-5V46q0-7 5-12t5-9z" fill="currentColor"/>
      <rect x="44" y="9" width="12" height="7" rx="2" fill="#3d3a36"/><path d="M35 48h30v29H35z" ${LABEL}/>`,
    icon: { centerY: 62.5, size: 23 },
  },
  box: {
    body: `<rect x="23" y="16" width="54" height="70" rx="3" fill="currentColor"/>
      <path d="M23 25v-6q0-3 3-3h48q3 0 3 3v6z" ${SHADE}/><rect x="30" y="33" width="40" height="40" rx="8" ${LABEL}/>`,
    icon: { centerY: 53, size: 30 },
  },
  carton: {
    body: `<path d="M36 11h28v7l6 13v52q0 3-3 3H33q-3 0-3-3V31l6-13z" fill="currentColor"/>
      <path d="M36 18h28l6 13H30z" ${SHADE}/><path d="M30 38h40v38H30z" ${LABEL}/>`,
    icon: { centerY: 57, size: 29 },
  },
  jar: {
    body: `<rect x="27" y="29" width="46" height="57" rx="10" fill="currentColor"/>
      <rect x="30" y="20" width="40" height="11" rx="3" fill="#d8b25c"/><path d="M27 42h46v33H27z" ${LABEL}/>`,
    icon: { centerY: 58.5, size: 26 },
  },
  tin: {
    body: `<path d="M27 24h46v59H27z" fill="currentColor"/><circle cx="50" cy="53" r="18" ${LABEL}/>
      <rect x="25" y="20" width="50" height="6" rx="3" ${METAL}/><rect x="25" y="80" width="50" height="6" rx="3" ${METAL}/>`,
    icon: { centerY: 53, size: 25 },
  },
  tray: {
    body: `<rect x="12" y="32" width="76" height="54" rx="8" fill="#3d3a36"/>
      <rect x="17" y="37" width="66" height="44" rx="5" fill="#f2a493"/>
      <path d="M30 31h40v56H30z" fill="currentColor"/><circle cx="50" cy="59" r="16" ${LABEL}/>`,
    icon: { centerY: 58, size: 22 },
  },
  tub: {
    body: `<path d="M23 33h54l-6 49q-.5 4-4 4H33q-3.5 0-4-4z" ${LABEL}/>
      <path d="M28.3 76h43.4l-.7 6q-.5 4-4 4H33q-3.5 0-4-4z" fill="currentColor"/>
      <rect x="20" y="25" width="60" height="11" rx="3" fill="currentColor"/>`,
    icon: { centerY: 56, size: 29 },
  },
} satisfies Record<string, Packaging>;
