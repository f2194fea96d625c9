import { BrainIcon } from 'phosphor-react-native/src/icons/Brain';
import { BuildingApartmentIcon } from 'phosphor-react-native/src/icons/BuildingApartment';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { CoffeeIcon } from 'phosphor-react-native/src/icons/Coffee';
import { FlowerTulipIcon } from 'phosphor-react-native/src/icons/FlowerTulip';
import { HandHeartIcon } from 'phosphor-react-native/src/icons/HandHeart';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { StethoscopeIcon } from 'phosphor-react-native/src/icons/Stethoscope';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { WheelchairIcon } from 'phosphor-react-native/src/icons/Wheelchair';
import type { ReactNode } from 'react';

import type { HelpType } from '@/domain/help-type';
import type { Tone } from '@/ui/colors';
import type { IconGlyph } from '@/ui/icon';
import { IconBadge } from '@/ui/icon-badge';

export const HELP_TYPE_APPEARANCE: Record<HelpType, { icon: IconGlyph; tone: Tone }> = {
  respite: { icon: CoffeeIcon, tone: 'carer' },
  personal_assistance: { icon: HandHeartIcon, tone: 'care' },
  home_care: { icon: HouseLineIcon, tone: 'care' },
  day_centre: { icon: SunIcon, tone: 'care' },
  carer_counselling: { icon: ChatsCircleIcon, tone: 'carer' },
  support_group: { icon: UsersThreeIcon, tone: 'carer' },
  home_hospice: { icon: FlowerTulipIcon, tone: 'health' },
  aid_rental: { icon: WheelchairIcon, tone: 'health' },
  home_health: { icon: StethoscopeIcon, tone: 'health' },
  senior_home: { icon: BuildingApartmentIcon, tone: 'residential' },
  special_regime_home: { icon: BrainIcon, tone: 'residential' },
};

export function HelpTypeBadge({ helpType, size }: { helpType: HelpType; size?: 'large' }): ReactNode {
  return <IconBadge {...HELP_TYPE_APPEARANCE[helpType]} size={size} />;
}
