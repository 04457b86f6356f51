export { JourneyMapView as default } from "@/features/map/components/JourneyMapView";
