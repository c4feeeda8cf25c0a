import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/** Closes any root screen above the tabs, and pushes a detail screen on the current tab. */
export function openDetailScreen(name, params) {
  if (navigationRef.getRootState().index > 0) {
    navigationRef.dispatch(StackActions.popTo('Tabs'));
  }
  navigationRef.dispatch(StackActions.push(name, params));
}
