export { StopTimetableView as default } from "@/features/stop-timetable/components/StopTimetableView";
