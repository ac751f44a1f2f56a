export { ForYouScreen as default } from "@/components/recommendations/for-you-screen";
