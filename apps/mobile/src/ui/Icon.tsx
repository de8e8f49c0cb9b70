import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Clock from 'lucide-react-native/icons/clock';
import Hospital from 'lucide-react-native/icons/hospital';
import Info from 'lucide-react-native/icons/info';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Phone from 'lucide-react-native/icons/phone';
import Search from 'lucide-react-native/icons/search';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Sun from 'lucide-react-native/icons/sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { type Colour, useColours } from './theme';

// Imported one by one, so that the bundle holds only these.
const ICONS = {
  account: CircleUser,
  add: Plus,
  alerts: Bell,
  attach: Paperclip,
  back: ChevronLeft,
  chat: MessageCircle,
  checked: SquareCheck,
  clinic: Hospital,
  close: X,
  dashboard: LayoutDashboard,
  document: FileText,
  done: Check,
  forward: ChevronRight,
  invite: UserPlus,
  note: StickyNote,
  patients: Users,
  phone: Phone,
  resources: BookOpen,
  search: Search,
  send: SendHorizontal,
  print: Printer,
  time: Clock,
  timeline: CalendarDays,
  today: Sun,
  unchecked: Square,
  up: ArrowUp,
  accent: Info,
  red: OctagonAlert,
  amber: TriangleAlert,
  green: CircleCheck,
};

export type IconName = keyof typeof ICONS;

export function Icon({
  name,
  colour = 'ink',
  size = 20,
}: {
  name: IconName;
  colour?: Colour;
  size?: number;
}): ReactNode {
  const Glyph = ICONS[name];
  return (
    <Glyph
      aria-hidden
      color={useColours()[colour]}
      size={size}
      strokeWidth={1.75}
      style={{ flexShrink: 0 }}
    />
  );
}
