import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Replaces a detail screen whose record was deleted, and goes back as soon as it has focus. */
export function DeletedRecordScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation]);
  return <Screen>{null}</Screen>;
}
