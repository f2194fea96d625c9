# validFrom is the start date of a rate or, where that is unknown, the date of the consolidated text it was read in.
updatedAt: 2027-01-08
rates:
  # Care allowance, monthly. degree4Residential applies in a residential service, respite excluded.
  careAllowance.adult.degree1:
    value: 1300
    unit: currency
    validFrom: 2026-01-01
    source: 108/2006 Sb., § 11
  careAllowance.adult.degree2:
    value: 5400
    unit: currency
    validFrom: 2026-01-01
    source: 108/2006 Sb., § 11
  careAllowance.adult.degree3:
    value: 14800
    unit: currency
    validFrom: 2026-01-01
    source: 108/2006 Sb., § 11
  careAllowance.adult.degree4:
    value: 27000
    unit: currency
    validFrom: 2026-01-01
    source: 108/2006 Sb., § 11
  careAllowance.adult.degree4Residential:
    value: 23000
    unit: currency
    validFrom: 2026-01-01
    source: 108/2006 Sb., § 11
  careAllowance.child.degree1:
    value: 4900
    unit: currency
    validFrom: 2026-01-01
    source: 108/2006 Sb., § 11
  careAllowance.child.degree2:
    value: 8200
    unit: currency
    validFrom: 2026-01-01
    source: 108/2006 Sb., § 11
  careAllowance.child.degree3:
    value: 16100
    unit: currency
    validFrom: 2026-01-01
    source: 108/2006 Sb., § 11
  careAllowance.child.degree4:
    value: 27000
    unit: currency
    validFrom: 2026-01-01
    source: 108/2006 Sb., § 11
  careAllowance.child.degree4Residential:
    value: 23000
    unit: currency
    validFrom: 2026-01-01
    source: 108/2006 Sb., § 11
  careAllowance.lowIncomeIncrease:
    value: 2000
    unit: currency
    validFrom: 2026-07-01
    source: 108/2006 Sb., § 11 a § 12

  # Subsistence minimum of a person living alone, monthly.
  subsistenceMinimum.single:
    value: 5500
    unit: currency
    validFrom: 2026-10-01
    source: 110/2006 Sb., § 2

  # Carer's leave. Band N is the counted share of the daily base up to reduction limit N.
  carersLeave.reductionLimit1:
    value: 1723
    unit: currency
    validFrom: 2027-01-01
    validUntil: 2027-12-31
    source: 185/2026 Sb.
  carersLeave.reductionLimit2:
    value: 2584
    unit: currency
    validFrom: 2027-01-01
    validUntil: 2027-12-31
    source: 185/2026 Sb.
  carersLeave.reductionLimit3:
    value: 5167
    unit: currency
    validFrom: 2027-01-01
    validUntil: 2027-12-31
    source: 185/2026 Sb.
  carersLeave.band1Percent:
    value: 90
    unit: percent
    validFrom: 2026-07-01
    source: 187/2006 Sb., § 21
  carersLeave.band2Percent:
    value: 60
    unit: percent
    validFrom: 2026-07-01
    source: 187/2006 Sb., § 21
  carersLeave.band3Percent:
    value: 30
    unit: percent
    validFrom: 2026-07-01
    source: 187/2006 Sb., § 21
  carersLeave.benefitPercent:
    value: 60
    unit: percent
    validFrom: 2026-07-01
    source: 187/2006 Sb., § 41 a § 41f
  carersLeave.shortTerm.maxDays:
    value: 9
    unit: number
    validFrom: 2026-07-01
    source: 187/2006 Sb., § 39 až § 41
  carersLeave.shortTerm.loneCarerMaxDays:
    value: 16
    unit: number
    validFrom: 2026-07-01
    source: 187/2006 Sb., § 39 až § 41
  carersLeave.longTerm.maxDays:
    value: 90
    unit: number
    validFrom: 2026-07-01
    source: 187/2006 Sb., § 41a až § 41f

  # Share of income that a resident keeps after accommodation and meals.
  homeCost.protectedRemainderPercent:
    value: 15
    unit: percent
    validFrom: 2026-07-01
    source: 108/2006 Sb., § 73
  homeCost.weeklyCentre.protectedRemainderPercent:
    value: 25
    unit: percent
    validFrom: 2026-07-01
    source: 108/2006 Sb., § 73

  # Highest share of the care allowance that a weekly centre takes.
  homeCost.weeklyCentre.allowancePercent:
    value: 75
    unit: percent
    validFrom: 2026-07-01
    source: 108/2006 Sb., § 73

  # Price caps of 2026. Decree 305/2026 may have changed them for 2027, so always print them with the year.
  priceCap2026.careHour:
    value: 165
    unit: currency
    validFrom: 2026-01-01
    validUntil: 2026-12-31
    source: 505/2006 Sb., § 5 a § 6
  priceCap2026.careHourOver80:
    value: 145
    unit: currency
    validFrom: 2026-01-01
    validUntil: 2026-12-31
    source: 505/2006 Sb., § 5 a § 6
  priceCap2026.accommodationDay:
    value: 335
    unit: currency
    validFrom: 2026-01-01
    validUntil: 2026-12-31
    source: 505/2006 Sb., § 15 a § 16
  priceCap2026.singleRoomDay:
    value: 380
    unit: currency
    validFrom: 2026-01-01
    validUntil: 2026-12-31
    source: 505/2006 Sb., § 15 a § 16
  priceCap2026.fullBoardDay:
    value: 290
    unit: currency
    validFrom: 2026-01-01
    validUntil: 2026-12-31
    source: 505/2006 Sb., § 15 a § 16
  priceCap2026.lunch:
    value: 135
    unit: currency
    validFrom: 2026-01-01
    validUntil: 2026-12-31
    source: 505/2006 Sb., § 6
  priceCap2026.mealDelivery:
    value: 65
    unit: currency
    validFrom: 2026-01-01
    validUntil: 2026-12-31
    source: 505/2006 Sb., § 6
  priceCap2026.largeShopping:
    value: 180
    unit: currency
    validFrom: 2026-01-01
    validUntil: 2026-12-31
    source: 505/2006 Sb., § 6
  priceCap2026.laundryKilogram:
    value: 110
    unit: currency
    validFrom: 2026-01-01
    validUntil: 2026-12-31
    source: 505/2006 Sb., § 6

  # Disability card, mobility allowance (monthly) and grant for a special aid. The tax credit is yearly.
  disabilityCard.fee:
    value: 30
    unit: currency
    validFrom: 2027-01-01
    source: 634/2004 Sb., sazebník
  disabilityCard.fareDiscountPercent:
    value: 75
    unit: percent
    validFrom: 2026-06-11
    source: 329/2011 Sb., § 36
  disabilityCard.taxCredit:
    value: 16140
    unit: currency
    validFrom: 2026-10-01
    source: 586/1992 Sb., § 35ba
  mobilityAllowance.basic:
    value: 900
    unit: currency
    validFrom: 2026-06-11
    source: 329/2011 Sb., § 7
  mobilityAllowance.oxygen:
    value: 3000
    unit: currency
    validFrom: 2027-01-01
    source: 329/2011 Sb., § 8
  specialAid.priceThreshold:
    value: 10000
    unit: currency
    validFrom: 2026-06-11
    source: 329/2011 Sb., § 10
  specialAid.minOwnShare:
    value: 1000
    unit: currency
    validFrom: 2026-06-11
    source: 329/2011 Sb., § 10
  specialAid.ownSharePercent:
    value: 10
    unit: percent
    validFrom: 2026-06-11
    source: 329/2011 Sb., § 10
  specialAid.maximum:
    value: 350000
    unit: currency
    validFrom: 2026-06-11
    source: 329/2011 Sb., § 10
  specialAid.platformMaximum:
    value: 500000
    unit: currency
    validFrom: 2026-06-11
    source: 329/2011 Sb., § 10
  specialAid.carMaximum:
    value: 285000
    unit: currency
    validFrom: 2026-06-11
    source: 329/2011 Sb., § 10

  # Yearly limits on countable medicine co-payments.
  medicineLimit.standard:
    value: 5000
    unit: currency
    validFrom: 2026-10-01
    source: 48/1997 Sb., § 16b
  medicineLimit.childOrFrom65:
    value: 1000
    unit: currency
    validFrom: 2026-10-01
    source: 48/1997 Sb., § 16b
  medicineLimit.from70:
    value: 500
    unit: currency
    validFrom: 2026-10-01
    source: 48/1997 Sb., § 16b
