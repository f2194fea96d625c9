# Where the start of a rule is unknown, validFrom is the date of the consolidated act that contains it.
# A source that starts with "Derived:" gives the formula; recompute the value when an operand changes.
updatedAt: '2027-01-08'
rates:
  # Príspevok na pomoc pri odkázanosti, monthly. Degrees are on the I-V scale in force since 2025-09-01.
  # The government may reset the amounts each 1 January.
  careAllowance.formalCap.degree1:
    value: 230
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Zákon 406/2025 Z. z., § 4 ods. 5 a 6'
  careAllowance.formalCap.degree2:
    value: 460
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Zákon 406/2025 Z. z., § 4 ods. 5 a 6'
  careAllowance.formalCap.degree3:
    value: 600
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Zákon 406/2025 Z. z., § 4 ods. 5 a 6'
  careAllowance.formalCap.degree4:
    value: 830
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Zákon 406/2025 Z. z., § 4 ods. 5 a 6'
  careAllowance.formalCap.degree5:
    value: 1010
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Zákon 406/2025 Z. z., § 4 ods. 5 a 6'
  careAllowance.fixedPart.adult:
    value: 740
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Zákon 406/2025 Z. z., § 4 ods. 5 a 6'
  careAllowance.fixedPart.child:
    value: 940
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Zákon 406/2025 Z. z., § 4 ods. 5 a 6'
  careAllowance.totalCap.adult.degree4:
    value: 830
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Zákon 406/2025 Z. z., § 4 ods. 5 a 6'
  careAllowance.totalCap.adult.degree5:
    value: 1010
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Zákon 406/2025 Z. z., § 4 ods. 5 a 6'
  careAllowance.totalCap.child.degree4:
    value: 1030
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Zákon 406/2025 Z. z., § 4 ods. 5 a 6'
  careAllowance.totalCap.child.degree5:
    value: 1210
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Zákon 406/2025 Z. z., § 4 ods. 5 a 6'
  careAllowance.serviceRemainder.degree4:
    value: 90
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Derived: careAllowance.totalCap.adult.degree4 - careAllowance.fixedPart.adult'
  careAllowance.serviceRemainder.degree5:
    value: 270
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Derived: careAllowance.totalCap.adult.degree5 - careAllowance.fixedPart.adult'
  careAllowance.advance:
    value: 600
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Zákon 406/2025 Z. z., § 10'

  # Peňažný príspevok na opatrovanie, monthly, paid until the decision on the new allowance is final.
  transitionalBenefit.onePerson:
    value: 740
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Zákon 447/2008 Z. z., § 67y'
  transitionalBenefit.twoOrMorePersons:
    value: 1480
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Zákon 447/2008 Z. z., § 67y'
  transitionalBenefit.childSupplement:
    value: 200
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Zákon 447/2008 Z. z., § 67y'

  # Ošetrovné.
  carersLeave.rate:
    value: 55
    unit: percent
    validFrom: '2026-12-31'
    source: 'Zákon 461/2003 Z. z., § 40 a 41'
  carersLeave.maxDailyBase:
    value: 106.5206
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Derived: 2 * 12 * 1620 (average wage of 2025) / 365, rounded up to 4 decimals; zákon 461/2003 Z. z., § 55 ods. 2'
  carersLeave.shortTermMaxDays:
    value: 14
    unit: number
    validFrom: '2027-01-01'
    source: 'Zákon 461/2003 Z. z., § 39 až 43'
  carersLeave.longTermMaxDays:
    value: 90
    unit: number
    validFrom: '2027-01-01'
    source: 'Zákon 461/2003 Z. z., § 39 až 43'

  # Životné minimum, monthly. It changes each 1 July, and with it every rate derived from it below.
  subsistenceMinimum.adult:
    value: 295.22
    unit: currency
    validFrom: '2026-07-01'
    validUntil: '2027-06-30'
    source: 'Zákon 601/2003 Z. z., § 2'

  # Income that must remain after paying for a social service, relative to subsistenceMinimum.adult.
  protectedIncome.yearRoundHome.percent:
    value: 25
    unit: percent
    validFrom: '2026-12-31'
    source: 'Zákon 448/2008 Z. z., § 73a ods. 1'
  protectedIncome.yearRoundHome.amount:
    value: 73.81
    unit: currency
    validFrom: '2026-07-01'
    validUntil: '2027-06-30'
    source: 'Derived: protectedIncome.yearRoundHome.percent of subsistenceMinimum.adult, rounded up to a cent'
  protectedIncome.weeklyHome.amount:
    value: 177.14
    unit: currency
    validFrom: '2026-07-01'
    validUntil: '2027-06-30'
    source: 'Derived: 60 % of subsistenceMinimum.adult, rounded up to a cent; zákon 448/2008 Z. z., § 73a ods. 1'
  protectedIncome.homeCare.multiplier:
    value: 1.65
    unit: number
    validFrom: '2026-12-31'
    source: 'Zákon 448/2008 Z. z., § 73a ods. 1'
  protectedIncome.homeCare.amount:
    value: 487.12
    unit: currency
    validFrom: '2026-07-01'
    validUntil: '2027-06-30'
    source: 'Derived: protectedIncome.homeCare.multiplier * subsistenceMinimum.adult, rounded up to a cent'
  protectedIncome.relative.multiplier:
    value: 1.65
    unit: number
    validFrom: '2026-12-31'
    source: 'Zákon 448/2008 Z. z., § 73a ods. 6 a 8'
  protectedIncome.relative.amount:
    value: 487.12
    unit: currency
    validFrom: '2026-07-01'
    validUntil: '2027-06-30'
    source: 'Derived: protectedIncome.relative.multiplier * subsistenceMinimum.adult, rounded up to a cent'
  protectedIncome.propertyLimit:
    value: 8000
    unit: currency
    validFrom: '2026-12-31'
    source: 'Zákon 448/2008 Z. z., § 73 a § 73a ods. 13'
  protectedIncome.savingsLimit:
    value: 2000
    unit: currency
    validFrom: '2026-12-31'
    source: 'Zákon 448/2008 Z. z., § 73 a § 73a ods. 13'

  # Personal care in an inpatient hospice or dom ošetrovateľskej starostlivosti, until a regulation replaces it.
  hospice.maxDailyCareFee:
    value: 6.6
    unit: currency
    validFrom: '2026-12-31'
    source: 'Zákon 448/2008 Z. z., § 110bj; zákon 577/2004 Z. z., § 44a'

  # Lowest value of a period of informal care for the pension, as a share of the average wage of two years earlier.
  pensionInsurance.averageWageShare:
    value: 60
    unit: percent
    validFrom: '2026-01-01'
    source: 'Zákon 461/2003 Z. z., § 61 ods. 2'

  # Highest yearly assessment base at which the state pays a carer's health insurance.
  healthInsurance.yearlyIncomeLimit:
    value: 4428.3
    unit: currency
    validFrom: '2027-01-01'
    validUntil: '2027-12-31'
    source: 'Derived: 15 * subsistenceMinimum.adult as of 1 January; zákon 580/2004 Z. z., § 11 ods. 8'

  # Compensations of severe disability (ŤZP). Monthly, except the hourly rate, the one-off caps and propertyLimit.
  compensation.assistanceHourly:
    value: 6.81
    unit: currency
    validFrom: '2026-07-01'
    validUntil: '2027-06-30'
    source: 'Zákon 447/2008 Z. z., § 22 ods. 8 a § 42 ods. 7'
  compensation.diet.highest:
    value: 54.8
    unit: currency
    validFrom: '2026-07-01'
    validUntil: '2027-06-30'
    source: 'Derived: 18.56 % of subsistenceMinimum.adult, rounded up to a cent; zákon 447/2008 Z. z., § 38 ods. 3'
  compensation.diet.lowest:
    value: 16.45
    unit: currency
    validFrom: '2026-07-01'
    validUntil: '2027-06-30'
    source: 'Derived: 5.57 % of subsistenceMinimum.adult, rounded up to a cent; zákon 447/2008 Z. z., § 38 ods. 3'
  compensation.hygiene:
    value: 27.4
    unit: currency
    validFrom: '2026-07-01'
    validUntil: '2027-06-30'
    source: 'Derived: 9.28 % of subsistenceMinimum.adult, rounded up to a cent; zákon 447/2008 Z. z., § 38 ods. 7'
  compensation.carOperation:
    value: 49.31
    unit: currency
    validFrom: '2026-07-01'
    validUntil: '2027-06-30'
    source: 'Derived: 16.70 % of subsistenceMinimum.adult, rounded up to a cent; zákon 447/2008 Z. z., § 38 ods. 9'
  compensation.assistanceDog:
    value: 65.75
    unit: currency
    validFrom: '2026-07-01'
    validUntil: '2027-06-30'
    source: 'Derived: 22.27 % of subsistenceMinimum.adult, rounded up to a cent; zákon 447/2008 Z. z., § 38 ods. 14'
  compensation.transportCap:
    value: 150.63
    unit: currency
    validFrom: '2026-07-01'
    validUntil: '2027-06-30'
    source: 'Derived: 51.02 % of subsistenceMinimum.adult, rounded up to a cent; zákon 447/2008 Z. z., § 36 ods. 8'
  compensation.incomeLimit:
    value: 885.66
    unit: currency
    validFrom: '2026-07-01'
    validUntil: '2027-06-30'
    source: 'Derived: 3 * subsistenceMinimum.adult; zákon 447/2008 Z. z., § 38 ods. 17'
  compensation.oneOffCap.aid:
    value: 14000
    unit: currency
    validFrom: '2026-12-31'
    source: 'Zákon 447/2008 Z. z., § 24 až 37'
  compensation.oneOffCap.liftingDevice:
    value: 11617.88
    unit: currency
    validFrom: '2026-12-31'
    source: 'Zákon 447/2008 Z. z., § 24 až 37'
  compensation.oneOffCap.car:
    value: 13277.58
    unit: currency
    validFrom: '2026-12-31'
    source: 'Zákon 447/2008 Z. z., § 24 až 37'
  compensation.oneOffCap.automaticCar:
    value: 16596.96
    unit: currency
    validFrom: '2026-12-31'
    source: 'Zákon 447/2008 Z. z., § 24 až 37'
  compensation.oneOffCap.homeAdaptation:
    value: 13277.58
    unit: currency
    validFrom: '2026-12-31'
    source: 'Zákon 447/2008 Z. z., § 24 až 37'
  compensation.propertyLimit:
    value: 50000
    unit: currency
    validFrom: '2026-12-31'
    source: 'Zákon 447/2008 Z. z., § 18 ods. 17 a § 41 ods. 12'
