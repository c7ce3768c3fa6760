export * from './tokens';

export { Icon, IconDisc, type IconName } from './base/icon';
export { Divider, hasLargeText, Inline, scaledLines, Stack, useIsWide } from './base/layout';
export { matchesSearch } from './base/matches-search';
export { Pressable } from './base/pressable';
export { Text } from './base/text';
export { useDebounced } from './base/use-debounced';

export { Beads } from './brand/beads';
export { Wordmark } from './brand/wordmark';

export { Avatar } from './content/avatar';
export { Badge, CountBadge, Dot, type BadgeProps } from './content/badge';
export { Banner } from './content/banner';
export { Card } from './content/card';
export { Figures, type Figure } from './content/figures';
export { LinkCard } from './content/link-card';
export { ProgressBar } from './content/progress-bar';
export { Row, Rows, type RowProps } from './content/row';
export { Section } from './content/section';

export { Button, type Action, type ButtonProps } from './controls/button';
export { Chip, ChipRow } from './controls/chips';
export { DayStrip } from './controls/day-strip';
export { IconButton } from './controls/icon-button';
export { PastDoubleTap } from './controls/past-double-tap';
export { Tabs } from './controls/tabs';

export { ChoiceField, MultiChoiceField, toggled, type Option } from './fields/choice-field';
export { DateField, TimeField } from './fields/date-time-fields';
export { Field, type FieldProps } from './fields/field';
export { FieldPair } from './fields/field-pair';
export { NumberField } from './fields/number-field';
export { MultiPickerField, PickerField } from './fields/picker-field';
export { PickerSheet } from './fields/picker-sheet';
export { SwitchField } from './fields/switch-field';
export { SearchField, TextField } from './fields/text-field';

export {
  FormChoice,
  FormDate,
  FormMultiChoice,
  FormMultiPicker,
  FormNumber,
  FormPicker,
  FormSubmit,
  FormSwitch,
  FormText,
  FormTime,
} from './form/bound-fields';
export { FormSheet } from './form/form-sheet';
export { useAppForm, type AppForm, type Draft } from './form/use-app-form';
export { useFormField, type FieldBinding } from './form/use-form-field';
export { useUnsavedGuard } from './form/use-unsaved-guard';

export type { FieldSpec, StockFieldSpec } from './frames/described-field';
export { FormFrame, type FieldSpecs } from './frames/form-frame';
export { ListFrame } from './frames/list-frame';

export { Cover } from './media/cover';
export { LineChart, type ChartPoint } from './media/line-chart';
export { QrCode } from './media/qr-code';
export { qrDrawing } from './media/qr-drawing';
export { QrScanner } from './media/qr-scanner';
export { useQrImages } from './media/use-qr-images';
export { VideoPlayer } from './media/video-player';

export { confirm, toast } from './overlays/overlay-store';
export { Overlays } from './overlays/overlays';
export { Sheet } from './overlays/sheet';
export { SuccessPanel } from './overlays/success-panel';
export { toastError, useAction } from './overlays/use-action';

export { useColumn } from './screen/column';
export { GoneScreen } from './screen/gone-screen';
export { List, ListScreen } from './screen/list';
export { QueryScreen } from './screen/query-screen';
export { RecordScreen } from './screen/record-screen';
export { Screen, Scroll } from './screen/screen';
export { Split, useSplit } from './screen/split';
export { navigationTheme, TabBar, type TabIconName, type TabLook } from './screen/tab-bar';
export { useClose } from './screen/use-close';

export { Empty, type EmptyProps } from './states/empty';
export { ErrorState, OfflineState } from './states/error-state';
export { QueryState, type QueryLike } from './states/query-state';
export { Skeleton } from './states/skeleton';
export { useStaleNotice } from './states/use-stale-notice';
