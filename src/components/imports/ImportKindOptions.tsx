import type { ReactNode } from 'react';

import { createStylesHook } from '../../context/theme';
import { IMPORT_KIND_APPEARANCES } from '../../domain/imports/presentation';
import type { ImportKind } from '../../domain/imports/types';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { listEnumOptions } from '../ui/options';
import { Touchable } from '../ui/Touchable';

type Props = { value: ImportKind; onChange(kind: ImportKind): void };

export function ImportKindOptions({ value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="What to import" gap="sm" align="stretch" wrap>
      {listEnumOptions(IMPORT_KIND_APPEARANCES).map(({ value: kind }) => {
        const { label, description, icon, tone } = IMPORT_KIND_APPEARANCES[kind];
        const isSelected = kind === value;
        return (
          <Touchable
            key={kind}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(kind)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <IconTile icon={icon} tone={tone} size={42} />
            <Column grow>
              <AppText variant="bodyStrong">{label}</AppText>
              <AppText variant="caption" color="textSecondary">
                {description}
              </AppText>
            </Column>
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={24}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    flexGrow: 1,
    flexBasis: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
}));
