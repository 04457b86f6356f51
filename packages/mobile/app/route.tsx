export { RouteDetailView as default } from "@/features/route-detail/components/RouteDetailView";
