export { TripView as default } from "@/features/trip/components/TripView";
