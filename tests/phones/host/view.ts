/** A native view as React last committed it. Its styles are flattened into its props. */
export interface View {
  tag: number;
  type: string;
  props: Record<string, any>;
  children: View[];
  /** React's handle, to which the view's events are sent. */
  handle: object;
}

export const isParagraph = (view: View) => view.type === 'RCTText';
export const isRawText = (view: View) => view.type === 'RCTRawText';
export const isField = (view: View) => /TextInput(View)?$/.test(view.type);
export const isScrollView = (view: View) => /^(RCT|AndroidHorizontal)ScrollView$/.test(view.type);
export const isModal = (view: View) => /ModalHostView$/.test(view.type);
export const isMap = (view: View) => /^MLRN\w*MapView$/.test(view.type);

export function descendants(views: View[], childrenOf = (view: View) => view.children): View[] {
  return views.flatMap((view) => [view, ...descendants(childrenOf(view), childrenOf)]);
}

/** Without the tabs that aren't open, and the screens that lie under the top one. */
export function shownChildren({ type, children }: View): View[] {
  const shown = children.filter(
    ({ props }) => props.display !== 'none' && props.activityState !== 0,
  );
  return type === 'RNSScreenStack' ? shown.slice(-1) : shown;
}

export function textOf(view: View): string {
  if (isRawText(view)) return view.props.text;
  return shownChildren(view)
    .map(textOf)
    .filter(Boolean)
    .join(isParagraph(view) || view.type === 'RCTVirtualText' ? '' : ' ');
}

/** What a screen reader would call it. */
export const nameOf = (view: View): string => view.props.accessibilityLabel ?? textOf(view);

export const roleOf = ({ props }: View): string | undefined =>
  props.role ?? props.accessibilityRole;

const CONTROL_ROLES = ['button', 'tab', 'link', 'checkbox', 'radio', 'switch', 'adjustable'];

export function isControl(view: View): boolean {
  return CONTROL_ROLES.includes(roleOf(view)) || isField(view) || /Slider$|Switch$/.test(view.type);
}
