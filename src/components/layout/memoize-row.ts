import { replaceEqualDeep } from '@tanstack/react-query';
import { type FunctionComponent, memo, type NamedExoticComponent } from 'react';

/** Like `memo`, but compares the props by value, because each query returns new row objects. */
export function memoizeRow<Props extends object>(
  component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
