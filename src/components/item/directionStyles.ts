import { StyleSheet } from 'react-native';

const RIGHT_TO_LEFT = StyleSheet.create({
  text: { writingDirection: 'rtl', textAlign: 'right' },
  row: { flexDirection: 'row-reverse' },
});

const LEFT_TO_RIGHT = StyleSheet.create({ text: {}, row: { flexDirection: 'row' } });

export type DirectionStyles = typeof RIGHT_TO_LEFT | typeof LEFT_TO_RIGHT;

/** The interface is always left to right. These styles set the direction of the user's content. */
export function getDirectionStyles(isRightToLeft: boolean): DirectionStyles {
  return isRightToLeft ? RIGHT_TO_LEFT : LEFT_TO_RIGHT;
}
