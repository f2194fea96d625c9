import type { ComponentType, ReactNode } from 'react';
import * as v from 'valibot';

import { NotFoundScreen } from '@/components/not-found-screen';
import { CALCULATOR_IDS, type CalculatorId } from '@/domain/article';
import type { CountryCode } from '@/domain/country';
import { useSettings } from '@/hooks/use-user-data';
import { useRouteParams } from '@/navigation/use-route-params';

import { CzechAllowanceCalculator } from './allowance/czech-allowance-calculator';
import { SlovakAllowanceCalculator } from './allowance/slovak-allowance-calculator';
import { CzechHomeCostCalculator } from './home-cost/czech-home-cost-calculator';
import { SlovakHomeCostCalculator } from './home-cost/slovak-home-cost-calculator';
import { LeaveIncomeCalculator } from './leave-income/leave-income-calculator';

const ParamsSchema = v.object({ calculatorId: v.picklist(CALCULATOR_IDS) });

const CALCULATORS: Record<CalculatorId, Record<CountryCode, ComponentType>> = {
  allowance: { CZ: CzechAllowanceCalculator, SK: SlovakAllowanceCalculator },
  'leave-income': { CZ: LeaveIncomeCalculator, SK: LeaveIncomeCalculator },
  'home-cost': { CZ: CzechHomeCostCalculator, SK: SlovakHomeCostCalculator },
};

export function CalculatorScreen(): ReactNode {
  const params = useRouteParams(ParamsSchema);
  const { countryCode } = useSettings();
  if (!params) return <NotFoundScreen />;

  const Calculator = CALCULATORS[params.calculatorId][countryCode];
  return <Calculator key={countryCode} />;
}
