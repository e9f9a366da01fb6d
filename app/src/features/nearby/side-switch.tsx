import { router } from 'expo-router';
import { View } from 'react-native';
import type { Option } from '@/ui/chips';
import { Segmented } from '@/ui/segmented';

/** Chooses which of two things a screen searches for, and keeps that in the address as `show`. */
export function SideSwitch({
  label,
  sides,
  value,
}: {
  label: string;
  sides: readonly Option[];
  value: string;
}) {
  return (
    <View style={{ minWidth: 220 }}>
      <Segmented
        label={label}
        options={sides}
        value={value}
        onChange={(show) => router.setParams({ show })}
      />
    </View>
  );
}
