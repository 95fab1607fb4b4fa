export { AgentSearchScreen as default } from '@/screens/agent/agent_search_screen';
