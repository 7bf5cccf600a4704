import { getMonth } from '@rehal/functions/domain/time';
import { useState } from 'react';
import { useToday } from './useClock';

/** The props of a MonthCalendar that ends with the current month. The selected day is always in view. */
export function useCalendar() {
    const today = useToday();
    const [selectedDay, setSelectedDay] = useState(today);
    const maxMonth = getMonth(today);
    return {
        month: getMonth(selectedDay),
        maxMonth,
        selectedDay,
        onSelectDay: setSelectedDay,
        onMonthChange: (month) => setSelectedDay(month === maxMonth ? today : `${month}-01`),
    };
}
