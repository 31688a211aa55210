import type { ReactElement } from 'react';
import styled, { ThemeProvider, useTheme } from 'styled-components/native';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Card, Row } from '../../components/layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { THEME_NAMES, type ThemeName } from '../../domain/records';
import { useAppData } from '../../hooks/useAppData';
import { useUpdateSettings } from '../../hooks/useCommit';
import { createTheme } from '../../theme/theme';
import { getColour, RADIUS } from '../../theme/tokens';
import { SettingChoice } from './SettingChoice';

const THEMES: Record<ThemeName, { label: string; icon: IconName }> = {
  cedar: { label: 'Cedar', icon: 'leaf-outline' },
  sage: { label: 'Sage', icon: 'flower-outline' },
  harbour: { label: 'Harbour', icon: 'boat-outline' },
  slate: { label: 'Slate', icon: 'snow-outline' },
};

export function AppearanceSection(): ReactElement {
  const { scheme } = useTheme();
  const themeName = useAppData((data) => data.settings.themeName);
  const updateSettings = useUpdateSettings();
  return (
    <Section title="Appearance">
      <Card>
        <Row role="radiogroup" aria-label="Theme" $gap={6}>
          {THEME_NAMES.map((name) => (
            <ThemeProvider key={name} theme={createTheme(name, scheme)}>
              <Tile
                role="radio"
                aria-label={THEMES[name].label}
                aria-checked={name === themeName}
                onPress={() => updateSettings({ themeName: name })}
                $isSelected={name === themeName}
              >
                <IconCircle
                  icon={name === themeName ? 'checkmark' : THEMES[name].icon}
                  colour="onPrimary"
                  fill="primary"
                  diameter={38}
                  iconSize={20}
                />
                <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.1}>
                  {THEMES[name].label}
                </Text>
              </Tile>
            </ThemeProvider>
          ))}
        </Row>
        <SettingChoice
          name="colourScheme"
          label="Light or dark"
          options={[
            { value: 'system', label: 'System' },
            { value: 'light', label: 'Light' },
            { value: 'dark', label: 'Dark' },
          ]}
        />
      </Card>
    </Section>
  );
}

const Tile = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1;
  align-items: center;
  gap: 8px;
  padding: 12px 0 10px;
  border: 2px solid
    ${({ theme, $isSelected }) => ($isSelected ? theme.colours.primary : 'transparent')};
  border-radius: ${RADIUS.tile}px;
  background-color: ${getColour('surfaceMuted')};
`;
