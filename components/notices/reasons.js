export const REASON_TONES = { absent: 'danger', late: 'amber', early_leave: 'purple', other: 'accent' };
