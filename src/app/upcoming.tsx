export { UpcomingScreen as default } from "@/components/upcoming/upcoming-screen";
