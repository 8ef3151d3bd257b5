import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getCategoryName } from '@/entities/category/lib/categoryName';
import { getDistinctCategories } from '@/entities/category/lib/categoryOptions';
import type { CategoryId } from '@/entities/category/model';
import { CategorySheet } from '@/entities/category/ui/CategorySheet';
import { Card } from '@/shared/ui/Card';
import { Chip, ChipGroup, RemovableChip } from '@/shared/ui/Chip';
import { Text } from '@/shared/ui/Text';

import type { CycleFormValues } from '../../lib/formValues';

interface CountedCategoriesFieldProps {
  hasMinimums: boolean;
  usedCategories: CategoryId[];
}

export function CountedCategoriesField({
  hasMinimums,
  usedCategories,
}: CountedCategoriesFieldProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    field: { onChange, value: categories },
  } = useController<CycleFormValues, 'countedCategories'>({ name: 'countedCategories' });
  const isEveryCategoryCounted = !hasMinimums && categories.length === 0;

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="bodyStrong">
          {isEveryCategoryCounted ? 'Every category counts' : 'Also counts'}
        </Text>
        <Text variant="caption" tone="secondary">
          {isEveryCategoryCounted
            ? 'Add a category only if this license accepts nothing else.'
            : 'These count with no minimum. We ask before counting any other category.'}
        </Text>
      </View>
      <ChipGroup>
        {categories.map((category) => (
          <RemovableChip
            key={category}
            label={getCategoryName(category)}
            onRemove={() => onChange(categories.filter((other) => other !== category))}
          />
        ))}
        <Chip label="Add a category" icon="plus" onPress={() => setIsSheetOpen(true)} />
      </ChipGroup>
      <CategorySheet
        title="Also counts"
        isVisible={isSheetOpen}
        value={null}
        usedCategories={usedCategories}
        onSelect={(category) => onChange(getDistinctCategories([...categories, category]))}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.xs, paddingBottom: theme.spacing.sm },
}));
